// Signs release builds with the owner's key, from Gradle properties or the environment.
def setting = { name -> findProperty(name) ?: System.getenv(name) }
def keystore = setting('RELEASE_KEYSTORE')

android {
    signingConfigs {
        release {
            if (keystore) {
                storeFile file(keystore)
                storePassword setting('RELEASE_KEYSTORE_PASSWORD')
                keyAlias setting('RELEASE_KEY_ALIAS')
                keyPassword setting('RELEASE_KEY_PASSWORD')
            }
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}

gradle.taskGraph.whenReady { graph ->
    if (!graph.hasTask(':app:preReleaseBuild')) return
    if (!keystore) {
        throw new GradleException('A release build needs RELEASE_KEYSTORE. See docs/phone-builds.md.')
    }
    def config = providers.exec {
        workingDir rootDir.parentFile
        environment 'CONFIGURATION', 'Release'
        commandLine 'node', 'node_modules/expo/bin/cli', 'config'
        ignoreExitValue = true
    }
    if (config.result.get().exitValue != 0) {
        throw new GradleException(config.standardError.asText.get())
    }
}
